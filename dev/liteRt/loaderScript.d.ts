declare module '@litertjs/core/wasm/litert_wasm_compat_internal.js' {
  import type { ModuleFactory } from '@/dev/liteRt/liteRtModel';

  const createModule: ModuleFactory;
  export default createModule;
}
