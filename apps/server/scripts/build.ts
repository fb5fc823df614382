import { bundleServer } from './bundle-server';

const inputs = await bundleServer({ main: 'src/main.ts', admin: 'src/admin.ts' }, 'dist');

const developmentInputs = inputs.filter((input) => /(^|\/)(dev|test)\//.test(input));
if (developmentInputs.length > 0) {
  throw new Error(`The build contains development code: ${developmentInputs.join(', ')}`);
}
console.log('Built apps/server/dist');
