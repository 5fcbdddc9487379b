declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.svg' {
  export { default } from '*.png';
}

declare module '*.ttf' {
  export { default } from '*.png';
}

declare module '*.otf' {
  export { default } from '*.png';
}

declare module '*.css';
