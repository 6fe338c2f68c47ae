// Expo declares every environment variable as `any`. The first index signature wins, and this file loads first.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
