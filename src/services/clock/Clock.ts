import type { Timestamp } from '@/domain/types';

export interface Clock {
  getTime(): Timestamp;
}
