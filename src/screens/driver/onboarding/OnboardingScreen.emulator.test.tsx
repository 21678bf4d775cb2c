import { screen, waitFor } from '@testing-library/react-native';
import { getDriver } from '../../../../test/server/storedData';
import { createDriver, SAMPLE_IMAGES, setUpEmulatorTests } from '../../../../test/harness';
import { fillField, press } from '../../../../test/phone/interactions';
import { launchApp } from '../../../../test/phone/launchApp';
import { reviewDriver } from '../../../../test/phone/driverInteractions';

const CORRECT_ANSWERS = [
  'Release the job before pickup',
  'The person who takes the goods',
  'After I’ve counted the full amount',
  'Report it and return the goods',
  'Park safely, then reply',
];

setUpEmulatorTests();

function createApplicant(overrides = {}) {
  return createDriver({ driver: { status: 'pending', applicationState: 'draft', training: null, ...overrides } });
}

async function answerQuiz(answers: string[]) {
  for (const [index, answer] of answers.entries()) {
    await press(answer, 'radio');
    await press(index === answers.length - 1 ? 'Check my answers' : 'Next lesson');
  }
}

async function continueFromDocuments() {
  await screen.findByRole('heading', { name: 'Your documents' });
  await press('Continue');
}

test('submits an application with a vehicle, both documents and a passed quiz', async () => {
  const driver = await createApplicant({ vehicleTypeId: null, plate: '', docs: [] });
  await launchApp(
    driver,
    (services) => (services.imagePicker.result = { status: 'picked', image: SAMPLE_IMAGES.licence }),
  );

  await press(/Truck/, 'radio');
  await fillField('Licence plate', ' ｇｂｋ 4821 m ');
  await press('Continue');
  await press('Take photo');
  await screen.findByRole('heading', { name: 'Identity card' });
  await press('Choose photo');
  await continueFromDocuments();
  await answerQuiz(CORRECT_ANSWERS);
  await press('Send application');

  await screen.findByText('We’re reviewing your application');
  expect(await getDriver(driver)).toMatchObject({
    applicationState: 'submitted',
    vehicleTypeId: 'truck',
    plate: 'GBK 4821 M',
  });
});

test('restores the draft after a restart', async () => {
  const phone = await launchApp(await createApplicant());
  await fillField('Licence plate', 'SGX 12');

  await phone.restart();

  expect(await screen.findByLabelText('Licence plate')).toHaveDisplayValue('SGX 12');
});

test('repeats only the lessons that a failed quiz got wrong', async () => {
  await launchApp(await createApplicant());
  await press('Continue');
  await continueFromDocuments();
  await answerQuiz(['Load them and drive slowly', ...CORRECT_ANSWERS.slice(1, 4), 'Slow down and type']);

  await press('Review the lessons');
  await answerQuiz([CORRECT_ANSWERS[0]!, CORRECT_ANSWERS[4]!]);

  expect(await screen.findByText('Training passed')).toBeOnTheScreen();
});

test('shows the reason of a returned application, and sends it again', async () => {
  const training = { correctCount: 5, questionCount: 5, hasPassed: true, submittedAt: 1 };
  const driver = await createApplicant({ applicationState: 'submitted', training });
  await launchApp(driver);
  await screen.findByText('We’re reviewing your application');

  await reviewDriver(driver.id, 'return', 'The licence photo is blurred.');
  await screen.findByText('The licence photo is blurred.');
  await press('Update application');
  await continueFromDocuments();
  await press('Send application');

  await waitFor(async () => expect((await getDriver(driver)).applicationState).toBe('submitted'));
});

test('leads to Jobs as soon as staff approve', async () => {
  const training = { correctCount: 5, questionCount: 5, hasPassed: true, submittedAt: 1 };
  const driver = await createApplicant({ applicationState: 'submitted', training });
  await launchApp(driver);
  await screen.findByText('We’re reviewing your application');

  await reviewDriver(driver.id, 'approve');
  await press('Start driving');

  expect(await screen.findByRole('button', { name: 'Go online' })).toBeOnTheScreen();
});
