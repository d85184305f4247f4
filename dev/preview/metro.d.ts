declare module '*.css';

declare namespace NodeJS {
  interface Require {
    /** Metro's import of every file in `directory`. */
    context<Module>(directory: string): { keys(): string[]; (key: string): Module };
  }
}

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
