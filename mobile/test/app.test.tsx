// Jest loads the whole app afresh for each test file, so the tests that start it share this one.
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';

describe.each(readdirSync('test/app').map((file) => parse(file).name))('%s', (name) => {
  jest.requireActual(`./app/${name}`);
});
