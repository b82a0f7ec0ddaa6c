import { build } from 'esbuild';
import { dependencies } from './package.json';

// The domain workspace is TypeScript source, so it is inlined. Published packages stay external.
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/cli/admin.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@ritumitra/')),
  logLevel: 'info',
});
