// A browser offers its own randomUUID over HTTPS only.
export { v4 as newId } from 'uuid';
