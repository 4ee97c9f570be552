import { createCryptoProvider, type CryptoProvider } from '@tellpad/shared/protocol'
import QuickCrypto from 'react-native-quick-crypto'

export const cryptoProvider: CryptoProvider = createCryptoProvider(QuickCrypto)
