@tailwind base;
@tailwind components;
@tailwind utilities;

/* A stroke along the phrases or down a panel must not leave or reload the page. */
html,
body {
  overscroll-behavior: none;
}
