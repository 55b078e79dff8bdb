import { z } from 'zod';
import { longText } from '../common/fields';

export const newFeedbackSchema = z.object({ text: longText(4000).min(1, 'Tell us your idea first') });
export type NewFeedback = z.infer<typeof newFeedbackSchema>;
