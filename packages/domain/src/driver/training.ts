import { z } from 'zod';

/** Each topic has one lesson and one question. Only the server holds the correct answers. */
export const TRAINING_TOPICS = ['loading', 'proof', 'cash', 'failed_delivery', 'road_safety'] as const;
export type TrainingTopic = (typeof TRAINING_TOPICS)[number];

export const TRAINING_CHOICES = ['a', 'b', 'c'] as const;
export type TrainingChoice = (typeof TRAINING_CHOICES)[number];

export const TRAINING_PASS_COUNT = 4;

export const trainingAnswersSchema = z.record(z.enum(TRAINING_TOPICS), z.enum(TRAINING_CHOICES));
export type TrainingAnswers = z.infer<typeof trainingAnswersSchema>;
