import { z } from 'zod'
import { MAX_CLAIM_ID_LENGTH, MAX_TOUCH_POINTS } from './constants'

const MAX_SURFACE_DIMENSION_PT = 10_000

const coordinateSchema = z.number().min(0).max(1)
const surfaceDimensionSchema = z.number().positive().max(MAX_SURFACE_DIMENSION_PT)

const touchPointSchema = z.object({
  id: z.number(),
  x: coordinateSchema,
  y: coordinateSchema,
  phase: z.enum(['began', 'moved', 'ended']),
})

export const verdictLevelSchema = z.enum(['false', 'uncertain', 'true'])

export const phoneMessageSchema = z.discriminatedUnion('t', [
  z.object({
    t: z.literal('touch'),
    ts: z.number(),
    zone: z.enum(['pad', 'scroll', 'left', 'right']),
    points: z.array(touchPointSchema).min(1).max(MAX_TOUCH_POINTS),
  }),
  z.object({ t: z.literal('touchCancel') }),
  z.object({ t: z.literal('proofTime'), ts: z.number() }),
  z.object({
    t: z.literal('surfaceSize'),
    width: surfaceDimensionSchema,
    height: surfaceDimensionSchema,
  }),
  z.object({ t: z.literal('factAlerts'), enabled: z.boolean() }),
  z.object({ t: z.literal('ping') }),
])

export const macMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('haptic'), kind: z.enum(['click', 'gesture']) }),
  z.object({
    t: z.literal('verdict'),
    level: verdictLevelSchema,
    claimId: z.string().max(MAX_CLAIM_ID_LENGTH),
  }),
  z.object({ t: z.literal('status'), accessibility: z.boolean() }),
  z.object({ t: z.literal('pong') }),
])

export type PhoneMessage = z.infer<typeof phoneMessageSchema>
export type MacMessage = z.infer<typeof macMessageSchema>
export type TouchMessage = Extract<PhoneMessage, { t: 'touch' }>
export type TouchPoint = z.infer<typeof touchPointSchema>
export type TouchZone = TouchMessage['zone']
export type HapticKind = Extract<MacMessage, { t: 'haptic' }>['kind']
export type VerdictLevel = z.infer<typeof verdictLevelSchema>
