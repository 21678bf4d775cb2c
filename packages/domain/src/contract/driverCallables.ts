import { z } from 'zod';
import { imageUploadSchema, type ImagePath } from '../common/image';
import { documentIdSchema } from '../common/schemas';
import { plateSchema } from '../driver/driver';
import { trainingAnswersSchema, type TrainingTopic } from '../driver/training';
import { declareOutput, emptyOutput, type CallableDefinition } from './callableDefinition';

export const driverCallables = {
  /** Replaces the driver's earlier image of the same kind. */
  uploadDriverDocument: {
    access: ['driver'],
    input: z.object({ kind: z.enum(['licence', 'identity']), image: imageUploadSchema }),
    output: declareOutput<{ imagePath: ImagePath }>(),
  },
  submitTrainingQuiz: {
    access: ['driver'],
    input: z.object({ answers: trainingAnswersSchema }),
    output: declareOutput<{ hasPassed: boolean; incorrectTopics: TrainingTopic[] }>(),
  },
  /** Requires both documents and a passed quiz. */
  submitDriverApplication: {
    access: ['driver'],
    input: z.object({ marketId: documentIdSchema, vehicleTypeId: documentIdSchema, plate: plateSchema }),
    output: emptyOutput,
  },
  setDriverOnline: { access: ['driver'], input: z.object({ online: z.boolean() }), output: emptyOutput },
} as const satisfies Record<string, CallableDefinition>;
