import { startInPageExtension } from '../../extension/in-page-extension'
import { SAMPLE_ARTICLE_HTML } from '../../samples/article-html'
import { getSocketUrl } from '../socket-url'

document.body.innerHTML = SAMPLE_ARTICLE_HTML
window.inPageExtension = startInPageExtension({ socketUrl: getSocketUrl('/extension-relay') })
