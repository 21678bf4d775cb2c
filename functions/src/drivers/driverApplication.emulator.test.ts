import { randomUUID } from 'node:crypto';
import { createMarketCatalog, type CallableInput, type TrainingAnswers } from '@oriole/domain';
import {
  createStaff,
  createUser,
  getAdminContext,
  SAMPLE_IMAGES,
  SAMPLE_MARKET,
  setUpEmulatorTests,
  type SignedInUser,
} from '../../../test/harness';
import { getDriver } from '../../../test/server/storedData';
import { publishMarket } from '../core/publishMarket';

const ANSWERS: TrainingAnswers = { loading: 'b', proof: 'a', cash: 'c', failed_delivery: 'b', road_safety: 'c' };
const FAILING_ANSWERS: TrainingAnswers = { ...ANSWERS, loading: 'a', cash: 'a' };

setUpEmulatorTests();

let driver: SignedInUser;
beforeEach(async () => {
  driver = await createUser();
  await driver.api.selectRole({ role: 'driver', name: 'Rahim Ismail' });
});

async function uploadDocument(kind: 'licence' | 'identity', image = SAMPLE_IMAGES[kind]) {
  return (await driver.api.uploadDriverDocument({ kind, image })).imagePath;
}

async function prepareApplication() {
  await uploadDocument('licence');
  await uploadDocument('identity');
  await driver.api.submitTrainingQuiz({ answers: ANSWERS });
}

function submitApplication(overrides: Partial<CallableInput<'submitDriverApplication'>> = {}) {
  const application = { marketId: SAMPLE_MARKET.id, vehicleTypeId: 'van', plate: 'GBK 4821 T' };
  return driver.api.submitDriverApplication({ ...application, ...overrides });
}

describe('uploadDriverDocument', () => {
  test('lists the licence first, whichever is uploaded first', async () => {
    const identityPath = await uploadDocument('identity');
    const licencePath = await uploadDocument('licence');

    expect((await getDriver(driver)).docs).toEqual([licencePath, identityPath]);
  });

  test.each([
    ['retake', SAMPLE_IMAGES.photo],
    ['replay', SAMPLE_IMAGES.licence],
  ])('a %s leaves one stored image', async (_, image) => {
    await uploadDocument('licence');

    const imagePath = await uploadDocument('licence', image);

    expect((await getAdminContext().collections.images.get()).docs.map(({ ref }) => ref.path)).toEqual([imagePath]);
  });

  test('refuses bytes that are not an image', async () => {
    await expect(
      uploadDocument('licence', { contentType: 'image/jpeg', base64: 'bm90aGluZw==' }),
    ).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });

  test('refuses a change while staff review the application', async () => {
    await prepareApplication();
    await submitApplication();

    await expect(uploadDocument('licence', SAMPLE_IMAGES.photo)).rejects.toMatchObject({
      code: 'application_not_editable',
    });
  });
});

describe('submitTrainingQuiz', () => {
  test('passes with one wrong answer', async () => {
    expect(await driver.api.submitTrainingQuiz({ answers: { ...ANSWERS, proof: 'c' } })).toEqual({
      hasPassed: true,
      incorrectTopics: ['proof'],
    });
  });

  test('fails with two wrong answers', async () => {
    expect(await driver.api.submitTrainingQuiz({ answers: FAILING_ANSWERS })).toEqual({
      hasPassed: false,
      incorrectTopics: ['loading', 'cash'],
    });
  });

  test('keeps a pass after a later failure', async () => {
    await driver.api.submitTrainingQuiz({ answers: ANSWERS });

    await driver.api.submitTrainingQuiz({ answers: FAILING_ANSWERS });

    expect((await getDriver(driver)).training).toMatchObject({ hasPassed: true, correctCount: 5 });
  });
});

describe('submitDriverApplication', () => {
  test('requires both documents', async () => {
    await uploadDocument('licence');

    await expect(submitApplication()).rejects.toMatchObject({ code: 'documents_missing' });
  });

  test('requires a passed quiz', async () => {
    await uploadDocument('licence');
    await uploadDocument('identity');
    await driver.api.submitTrainingQuiz({ answers: FAILING_ANSWERS });

    await expect(submitApplication()).rejects.toMatchObject({ code: 'training_not_passed' });
  });

  describe('with documents and a passed quiz', () => {
    beforeEach(prepareApplication);

    test('stores the normalised plate and waits for staff', async () => {
      await submitApplication({ plate: ' gbk  ４８２１ t ' });

      expect(await getDriver(driver)).toMatchObject({
        plate: 'GBK 4821 T',
        plateKey: 'GBK4821T',
        status: 'pending',
        applicationState: 'submitted',
      });
    });

    test("sends the driver's support requests to the market of the application", async () => {
      await publishMarket(getAdminContext(), createMarketCatalog({ ...SAMPLE_MARKET, id: 'other' }, [0, 0, 1, 1]));
      await submitApplication({ marketId: 'other' });

      await driver.api.sendSupportMessage({
        requestId: 'request',
        messageId: randomUUID(),
        orderId: null,
        text: 'Help',
      });

      expect((await getAdminContext().collections.supportRequests.doc('request').get()).get('marketId')).toBe('other');
    });

    test('refuses an unknown vehicle type', async () => {
      await expect(submitApplication({ vehicleTypeId: 'boat' })).rejects.toMatchObject({ code: 'vehicle_unavailable' });
    });

    test('a replay changes nothing', async () => {
      await submitApplication();
      const submittedDriver = await getDriver(driver);

      await submitApplication();

      expect(await getDriver(driver)).toEqual(submittedDriver);
    });

    test('refuses another vehicle while staff review the application', async () => {
      await submitApplication();

      await expect(submitApplication({ vehicleTypeId: 'lorry' })).rejects.toMatchObject({
        code: 'application_not_editable',
      });
    });

    test('a returned application can be submitted again', async () => {
      await submitApplication();
      const staff = await createStaff();
      await staff.api.reviewDriver({
        actionId: randomUUID(),
        driverId: driver.id,
        decision: 'return',
        reason: 'Blurred',
      });

      await submitApplication();

      expect(await getDriver(driver)).toMatchObject({ applicationState: 'submitted', reviewReason: null });
    });
  });
});
