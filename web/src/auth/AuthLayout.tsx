import type { FormEvent, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Logo, PageTitle } from '../components';

interface AuthLayoutProps {
  title: string;
  message: ReactNode;
  onSubmit: (event: FormEvent) => unknown;
  /** Shown in the top corner. */
  accessory: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, message, onSubmit, accessory, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-dvh flex-col bg-brand lg:h-dvh lg:flex-row">
      <PageTitle title={title} />
      <header className="flex flex-col overflow-hidden lg:flex-1">
        <div className="p-6 lg:px-14 lg:pb-0 lg:pt-10">
          <Logo />
          <p className="mt-6 whitespace-pre-line text-display font-extrabold lg:mt-12 lg:text-5xl lg:leading-[1.12] lg:tracking-tight">
            {t('auth.tagline')}
          </p>
        </div>
        <Artwork name="sign-in-hero" className="mt-auto w-full max-lg:hidden" />
      </header>
      <main className="dark relative flex flex-1 flex-col bg-dark-background px-6 py-20 text-inverse max-lg:rounded-t-auth-sheet lg:w-[560px] lg:flex-none lg:overflow-y-auto">
        <form
          noValidate
          className="m-auto w-full max-w-sm space-y-5"
          onSubmit={(event) => {
            event.preventDefault();
            onSubmit(event);
          }}
        >
          <div className="pb-1">
            <h1 className="text-title">{title}</h1>
            <p className="mt-2 text-balance text-body text-dark-muted">{message}</p>
          </div>
          {children}
        </form>
        <div className="absolute right-6 top-6 lg:top-10">{accessory}</div>
      </main>
    </div>
  );
}
