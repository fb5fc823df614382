declare module 'xcode' {
  export function project(pbxprojPath: string): { parseSync: () => { hash: unknown } };
}
