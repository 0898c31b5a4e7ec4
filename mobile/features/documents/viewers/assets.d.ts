declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
