// Saves the pairing in the directory given as the argument until the process is killed.
import { writeSync } from 'node:fs'
import { FakeSecretCipher } from '../../../../../dev/fakes/secret-cipher'
import { PairingStore } from '../pairing-store'

const store = new PairingStore(process.argv[2], new FakeSecretCipher())
const pairing = store.loadPairing().content

for (let saveCount = 1; ; saveCount++) {
  store.savePairing({ ...pairing, port: 1_024 + (saveCount % 1_000) })
  if (saveCount === 1) writeSync(process.stdout.fd, 'saving\n')
}
