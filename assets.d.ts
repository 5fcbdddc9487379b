// Metro turns each of these files into an asset's ID.
declare module '*.svg';
declare module '*.ttf';
declare module '*.otf';

declare module '*.css';
