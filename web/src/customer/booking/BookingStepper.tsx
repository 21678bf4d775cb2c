import { clsx } from 'clsx';
import { checkmark } from 'ionicons/icons';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon, PageTitle } from '../../components';
import { paths } from '../paths';

const STEPS = ['route', 'options', 'confirm'] as const;
export type BookingStep = (typeof STEPS)[number];

const STEP_PATHS = { route: paths.book, options: paths.bookingOptions, confirm: paths.bookingConfirm };

const STATUS_CLASSES = {
  done: { badge: 'bg-success text-inverse', label: 'text-secondary', bar: 'bg-brand' },
  current: { badge: 'bg-brand', label: 'font-bold', bar: 'bg-brand' },
  upcoming: { badge: 'bg-surface-muted text-secondary', label: 'text-secondary', bar: 'bg-hairline' },
};

function StepItem({ step, currentStep }: { step: BookingStep; currentStep: BookingStep }): ReactElement {
  const { t } = useTranslation('web');
  const stepIndex = STEPS.indexOf(step);
  const isDone = stepIndex < STEPS.indexOf(currentStep);
  const isCurrent = step === currentStep;
  const classes = STATUS_CLASSES[isDone ? 'done' : isCurrent ? 'current' : 'upcoming'];
  const content = (
    <>
      <span className="flex items-center gap-2">
        <span
          aria-hidden
          className={clsx('flex size-6 items-center justify-center rounded-pill text-caption font-bold', classes.badge)}
        >
          {isDone ? <Icon icon={checkmark} size="sm" /> : stepIndex + 1}
        </span>
        <span className={classes.label}>{t(`booking.steps.${step}`)}</span>
      </span>
      <span className={clsx('mt-2 block h-progress-bar rounded-pill transition', classes.bar)} />
    </>
  );

  return (
    <li aria-current={isCurrent ? 'step' : undefined} className="flex-1">
      {isDone ? (
        <Link to={STEP_PATHS[step]} className="block rounded-plate hover:underline">
          {content}
        </Link>
      ) : (
        content
      )}
    </li>
  );
}

export function BookingStepper({ step }: { step: BookingStep }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const headingRef = useRef<HTMLHeadingElement>(null);
  const title = t(`booking.steps.${step}`);

  // The button that led here is gone, so the keyboard continues from the top of the new step.
  useEffect(() => {
    if (document.activeElement === document.body) {
      headingRef.current?.focus();
    }
  }, [step]);

  return (
    <div className="relative z-10 -mb-2 bg-background px-desktop-gutter pb-2 pt-4">
      <PageTitle title={title} />
      <ol aria-label={t('web:booking.stepsLabel')} className="flex gap-2">
        {STEPS.map((listedStep) => (
          <StepItem key={listedStep} step={listedStep} currentStep={step} />
        ))}
      </ol>
      <h1 ref={headingRef} tabIndex={-1} className="sr-only">
        {title}
      </h1>
    </div>
  );
}
