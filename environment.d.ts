// Loads Node's types before Expo's, which declare every environment variable as `any`.
/// <reference types="node" />
