@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-body-small text-foreground antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-foreground;
  }

  .dark :focus-visible {
    @apply outline-brand;
  }

  @page {
    margin: 16mm;
  }

  @media print {
    body {
      print-color-adjust: exact;
    }
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    ::before,
    ::after {
      animation: none !important;
      transition: none !important;
    }
  }
}

@layer components {
  /* Draws the focus ring of a visually hidden input on its label. */
  .focus-ring-within:has(> input:focus-visible) {
    @apply outline outline-2 outline-offset-2 outline-foreground;
  }
}

/* Ionicons' markup expects these classes from its host. */
.ionicon {
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 36px;
}
