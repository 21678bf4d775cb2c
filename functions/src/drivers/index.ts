import type { FunctionArea } from '../core';
import { recordDriverSettlement, reviewDriver } from './driverAdministration';
import { submitDriverApplication, uploadDriverDocument } from './driverApplication';
import { setDriverOnline } from './setDriverOnline';
import { submitTrainingQuiz } from './trainingQuiz';

export const driversArea = {
  callables: {
    uploadDriverDocument,
    submitTrainingQuiz,
    submitDriverApplication,
    setDriverOnline,
    reviewDriver,
    recordDriverSettlement,
  },
} satisfies FunctionArea;
