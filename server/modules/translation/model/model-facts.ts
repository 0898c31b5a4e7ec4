/** One thread leaves the other cores to chat. */
export const modelOptions = {
  dtype: 'q8',
  session_options: { graphOptimizationLevel: 'basic', intraOpNumThreads: 1 },
} as const;

/** onnxruntime sends telemetry unless told not to. */
export const modelEnvironment = { ORT_DISABLE_TELEMETRY: '1' };

/** The languages of M2M100. */
export const modelLanguages =
  `af am ar ast az ba be bg bn br bs ca ceb cs cy da de el en es et fa ff fi fr fy ga gd gl gu ha he
  hi hr ht hu hy id ig ilo is it ja jv ka kk km kn ko lb lg ln lo lt lv mg mk ml mn mr ms my ne nl no ns oc or pa pl ps pt
  ro ru sd si sk sl so sq sr ss su sv sw ta th tl tn tr uk ur uz vi wo xh yi yo zh zu`.split(/\s+/);
