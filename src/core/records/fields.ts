import * as z from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export const idSchema = z.string().min(1).max(64);
export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
/** Local wall-clock time, `HH:mm`. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** A UTC instant. */
export const timestampSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const decimalSchema = z.string().regex(/^\d{1,30}(\.\d{1,40})?$/);
export const signedMinorSchema = z.int();
export const minorSchema = z.int().min(0);
export const countSchema = z.int().min(0);
export const dayOfMonthSchema = z.int().min(1).max(31);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** `day` is the local date on which the record counts; travel never changes it. */
export const datedRecordFields = { id: idSchema, day: daySchema, createdAt: timestampSchema };
