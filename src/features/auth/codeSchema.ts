import { z } from 'zod';

import { codeLength } from '@/components';

export const codeSchema = z.string().length(codeLength, `Enter the ${codeLength}-digit code.`);
