export const IPC_CHANNELS = {
  getState: 'tellpad:get-state',
  stateChange: 'tellpad:state-change',
  sendCommand: 'tellpad:send-command',
} as const
