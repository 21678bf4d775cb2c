import { randomUUID } from 'node:crypto';
import { TRAINING_TOPICS, type TrainingChoice, type TrainingTopic } from '@oriole/domain';
import { createDriver, createStaff, SAMPLE_IMAGES } from '../../../test/harness';
import type { Scenario, ScenarioContext } from '../scenario';

const NEW_APPLICANT = {
  status: 'pending',
  applicationState: 'draft',
  training: null,
  vehicleTypeId: null,
  plate: '',
} as const;

async function answerLessons({ t, press }: ScenarioContext, answers: [TrainingTopic, TrainingChoice][]): Promise<void> {
  for (const [index, [topic, choice]] of answers.entries()) {
    await press(t(`onboarding.lessons.${topic}.${choice}`), 'radio');
    await press(
      t(index === answers.length - 1 ? 'onboarding.training.checkAnswers' : 'onboarding.training.nextLesson'),
    );
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'driver-application',
    target: 'phone',
    async run(context) {
      const { page, t, userOptions, openApp, capture, press, failCallable } = context;
      const driver = await createDriver({ ...userOptions, driver: { ...NEW_APPLICANT, docs: [] } });
      await openApp(driver, { pickedImage: SAMPLE_IMAGES.licence });
      await press(t('common.continue'));
      await capture('driver-vehicle-invalid');
      await page.getByLabel(t('onboarding.vehicle.plate')).fill('GBK 4821 M');
      await page.getByRole('radio').nth(1).click();
      await capture('driver-vehicle');
      await press(t('common.continue'));

      const restoreUpload = await failCallable('uploadDriverDocument');
      await press(t('onboarding.documents.takePhoto'));
      await capture('driver-documents-error');
      await restoreUpload();
      await press(t('common.retry'));
      await page.getByText(t('onboarding.documents.uploaded')).waitFor();
      await capture('driver-documents');
      await press(t('onboarding.documents.choosePhoto'));
      await press(t('common.continue'));

      await press(t('onboarding.lessons.loading.b'), 'radio');
      await capture('driver-training');
      await answerLessons(
        context,
        TRAINING_TOPICS.map((topic) => [topic, 'b']),
      );
      await page.getByText(t('onboarding.training.failedTitle')).waitFor();
      await capture('driver-training-failed');
      await press(t('onboarding.training.review'));
      await answerLessons(context, [
        ['proof', 'a'],
        ['cash', 'c'],
        ['road_safety', 'c'],
      ]);
      await page.getByText(t('onboarding.training.passedTitle')).waitFor();
      await capture('driver-training-passed');
      await press(t('onboarding.training.submit'));
      await page.getByText(t('onboarding.pending.title')).waitFor();
      await capture('driver-application-pending');

      const staff = await createStaff();
      const reason = 'The expiry date on your licence photo is blurred. Please take it again.';
      await staff.api.reviewDriver({ actionId: randomUUID(), driverId: driver.id, decision: 'return', reason });
      await page.getByText(reason).waitFor();
      await capture('driver-application-returned');
      await press(t('onboarding.returned.action'));
      await press(t('common.continue'));
      await press(t('onboarding.training.submit'));
      await page.getByText(t('onboarding.pending.title')).waitFor();
      await staff.api.reviewDriver({ actionId: randomUUID(), driverId: driver.id, decision: 'approve', reason: '' });
      await page.getByText(t('onboarding.approved.message')).waitFor();
      await capture('driver-application-approved');
    },
  },
  {
    name: 'driver-camera-denied',
    target: 'phone',
    async run({ t, userOptions, openApp, capture, press }) {
      const driver = await createDriver({
        ...userOptions,
        driver: { status: 'pending', applicationState: 'draft', docs: [] },
      });
      await openApp(driver, { pickedImage: null });
      await press(t('common.continue'));
      await press(t('onboarding.documents.takePhoto'));
      await capture('driver-camera-denied');
    },
  },
];
