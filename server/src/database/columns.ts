import { customType } from 'drizzle-orm/pg-core';
import type { Instant } from '../common/calendar.ts';

/** Integer paise. `bigint`, because `integer` overflows at ₹2.14 crore. */
export const paise = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
