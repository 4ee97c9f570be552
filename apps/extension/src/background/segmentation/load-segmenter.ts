import initializeSentencex, { segment } from 'sentencex-wasm'
import wasmUrl from 'sentencex-wasm/sentencex_wasm_bg.wasm?url'
import type { Segmenter } from './sentences'

export async function loadSegmenter(): Promise<Segmenter> {
  await initializeSentencex({ module_or_path: wasmUrl })
  // The first call compiles the library's patterns, which would delay the first rest.
  segment('en', 'One sentence. Another sentence.')
  return segment
}
