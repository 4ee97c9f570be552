import { BONJOUR_SERVICE_NAME } from '@tellpad/shared/protocol'
import koffi from 'koffi'
import type {
  Bonjour,
  BonjourRegistration,
  BonjourService,
  BonjourStatus,
} from '../pairing/bonjour-advertiser'
import type { Pointer } from './core-foundation'
import type { LibraryPaths } from './library-paths'

const NO_ERROR = 0
/** The user has not allowed Local Network access. */
const POLICY_DENIED_ERROR = -65_570
/** Without flags, the responder renames the service if its name is taken. */
const NO_FLAGS = 0
const ALL_INTERFACES = 0
const POLLIN = 1

const POLL_DESCRIPTOR = koffi.struct({ fd: 'int', events: 'short', revents: 'short' })
/** The parameters are the reference, flags, error code, name, type, domain and context. */
const REPLY_CALLBACK = koffi.pointer(
  koffi.proto('void', ['void *', 'uint32', 'int32', 'void *', 'void *', 'void *', 'void *']),
)

interface DnsServiceFunctions {
  register(
    reference: [Pointer | null],
    flags: number,
    interfaceIndex: number,
    name: string,
    type: string,
    domain: string,
    host: null,
    port: number,
    txtByteCount: number,
    txtRecord: Buffer,
    callback: Pointer,
    context: null,
  ): number
  getSocket(reference: Pointer): number
  /** Reads one reply and passes it to the callback. It blocks if there is none. */
  processResult(reference: Pointer): number
  deallocate(reference: Pointer): void
  poll(descriptors: Buffer, descriptorCount: number, timeoutMs: number): number
}

function loadDnsServiceFunctions(libraryPath: string): DnsServiceFunctions {
  const library = koffi.load(libraryPath)
  return {
    register: library.func(
      'int32 DNSServiceRegister(_Inout_ void **, uint32, uint32, str, str, str, str, uint16_be, uint16, void *, void *, void *)',
    ),
    getSocket: library.func('int DNSServiceRefSockFD(void *)'),
    processResult: library.func('int32 DNSServiceProcessResult(void *)'),
    deallocate: library.func('void DNSServiceRefDeallocate(void *)'),
    poll: library.func('int poll(void *, uint, int)'),
  }
}

/** A TXT record entry is a length byte followed by `key=value`. */
function createTxtRecord(macId: string): Buffer {
  const entry = Buffer.from(`id=${macId}`)
  return Buffer.concat([Buffer.of(entry.length), entry])
}

function convertToStatus(errorCode: number): BonjourStatus {
  if (errorCode === NO_ERROR) return 'advertising'
  return errorCode === POLICY_DENIED_ERROR ? 'denied' : 'failed'
}

function hasPendingReply(functions: DnsServiceFunctions, reference: Pointer): boolean {
  const descriptor = Buffer.alloc(POLL_DESCRIPTOR.size)
  const fd = functions.getSocket(reference)
  koffi.encode(descriptor, POLL_DESCRIPTOR, { fd, events: POLLIN, revents: 0 })
  return functions.poll(descriptor, 1, 0) > 0
}

function registerService(
  functions: DnsServiceFunctions,
  { serviceName, macId, port }: BonjourService,
): BonjourRegistration {
  // An error is either the result of the call or a later reply from the responder.
  const callback = koffi.register((_reference: Pointer, _flags: number, replyErrorCode: number) => {
    errorCode = replyErrorCode
  }, REPLY_CALLBACK)
  const txtRecord = createTxtRecord(macId)
  const output: [Pointer | null] = [null]
  let errorCode = functions.register(
    output,
    NO_FLAGS,
    ALL_INTERFACES,
    serviceName,
    `_${BONJOUR_SERVICE_NAME}._tcp`,
    'local.',
    null,
    port,
    txtRecord.length,
    txtRecord,
    callback,
    null,
  )
  const reference = errorCode === NO_ERROR ? output[0] : null

  return {
    getStatus() {
      if (reference && hasPendingReply(functions, reference)) {
        const readErrorCode = functions.processResult(reference)
        if (readErrorCode !== NO_ERROR) errorCode = readErrorCode
      }
      return convertToStatus(errorCode)
    },
    unregister() {
      if (reference) functions.deallocate(reference)
      koffi.unregister(callback)
    },
  }
}

/** Advertises through mDNSResponder, which follows sleep and network changes itself. */
export function createBonjour(libraryPaths: LibraryPaths): Bonjour {
  const functions = loadDnsServiceFunctions(libraryPaths.libSystem)
  return { registerService: (service) => registerService(functions, service) }
}
