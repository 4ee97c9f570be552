export * from './constants'
export * from './explanations'
export * from './messages'
