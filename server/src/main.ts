// graphile-worker asks for the home folder as it is imported, and a container's user may have none.
process.env.HOME ??= process.cwd();

const { runCommand } = await import('./commands');
await runCommand(process.argv.slice(2));

export {};
