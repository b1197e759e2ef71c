#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from './commands/program';

// Built into dist/server, beside dist/web.
await runCommand(fileURLToPath(new URL('..', import.meta.url)));
