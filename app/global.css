@tailwind base;
@tailwind utilities;

/* As on a phone, what may shrink does so below the width of its longest word. */
.flex-1,
.shrink {
  min-width: 0;
}
