import { execFileSync } from 'node:child_process'
import { copyFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import koffi from 'koffi'
import { SYSTEM_LIBRARY_PATHS } from '../../../apps/mac/src/macos/library-paths'
import { createTemporaryDirectory } from '../../test-support/temporary-directory'

const SOURCE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
/** `ObjectType` in recorder.h, by the result of `typeof`. */
const OBJECT_TYPES = { string: 1, number: 2, boolean: 3, object: 4 }

const createLibraryPath = () => join(createTemporaryDirectory(), `recorder${koffi.extension}`)

function compileLibrary(macroNames) {
  const sources = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.c'))
  const libraryPath = createLibraryPath()
  const flags = ['-shared', '-fPIC', '-Wall', '-Wextra', ...macroNames.map((name) => `-D${name}`)]
  execFileSync('cc', [...flags, '-o', libraryPath, ...sources], { cwd: SOURCE_DIRECTORY })
  return libraryPath
}

function loadRecorder(libraryPath) {
  const library = koffi.load(libraryPath)
  const getLog = library.func('str RecorderGetLog()')
  const writePreference = library.func('void RecorderWritePreference(str, str, int, str)')
  const getRecords = () =>
    getLog()
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line))

  return {
    libraryPaths: Object.fromEntries(
      Object.keys(SYSTEM_LIBRARY_PATHS).map((name) => [name, libraryPath]),
    ),
    /** Returns the arguments of each call of `functionName`. */
    getCalls: (functionName) => getRecords().flatMap((record) => record[functionName] ?? []),
    getLiveObjectCount: library.func('int RecorderGetLiveObjectCount()'),
    writePreference: (domain, key, value) =>
      writePreference(domain, key, OBJECT_TYPES[typeof value], String(value)),
    addDisplay: library.func('void RecorderAddDisplay(double, double, double, double)'),
    setCursorLocation: library.func('void RecorderSetCursorLocation(double, double)'),
    setHeldFlags: library.func('void RecorderSetHeldFlags(uint64)'),
    setEventCount: library.func('void RecorderSetEventCount(uint32, uint32)'),
    setHotkey: library.func('void RecorderSetHotkey(int32, uint16, uint32, bool)'),
    setComputerName: library.func('void RecorderSetComputerName(str)'),
    setRegisterResult: library.func('void RecorderSetRegisterResult(int32)'),
    sendRegisterReply: library.func('void RecorderSendRegisterReply(int32)'),
    stopResponder: library.func('void RecorderStopResponder()'),
  }
}

/**
 * Compiles the recording library, gives each test its own copy (and so its own state), and fails a
 * test that leaves an object unreleased. `macroNames` are defined for the C preprocessor.
 */
export function setUpRecorder(macroNames = []) {
  const recorder = {}
  let compiledPath

  beforeAll(() => {
    compiledPath = compileLibrary(macroNames)
  })

  beforeEach(() => {
    const libraryPath = createLibraryPath()
    copyFileSync(compiledPath, libraryPath)
    Object.assign(recorder, loadRecorder(libraryPath))
  })

  afterEach(() => {
    expect(recorder.getLiveObjectCount()).toBe(0)
  })

  return recorder
}
