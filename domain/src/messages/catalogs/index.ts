import type { Language } from '../../schemas/common';
import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';
import { kn } from './kn';
import { mr } from './mr';
import { te } from './te';
import type { MessageKey } from './types';

export const CATALOGS: Record<Language, Record<MessageKey, string>> = { hi, mr, te, gu, kn, en };
