.sheet-backdrop,
.sheet-viewport {
  --sheet-motion: 280ms cubic-bezier(0.2, 0.8, 0.2, 1);
  position: fixed;
  inset: 0;
}
@media (prefers-reduced-motion) {
  .sheet-backdrop,
  .sheet-viewport {
    --sheet-motion: 0s;
  }
}

.sheet-backdrop {
  opacity: calc(1 - var(--drawer-swipe-progress));
  animation: sheet-fade var(--sheet-motion);
  transition: opacity var(--sheet-motion);
}
.sheet-backdrop[data-ending-style] {
  opacity: 0;
}

.sheet-viewport {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
}
.sheet-viewport.centered {
  align-items: center;
  justify-content: center;
}

.sheet {
  display: flex;
  flex-direction: column;
  min-height: 0;
  outline: none;
  transform: translateY(var(--drawer-swipe-movement-y));
  animation: sheet-rise var(--sheet-motion);
  transition: transform var(--sheet-motion);
}
.sheet[data-ending-style] {
  transform: translateY(100%);
}
.centered > .sheet {
  transform: none;
  animation-name: sheet-fade;
}

.sheet[data-swiping],
.sheet-backdrop[data-swiping] {
  transition: none;
}

@keyframes sheet-rise {
  from {
    translate: 0 100%;
  }
}
@keyframes sheet-fade {
  from {
    opacity: 0;
  }
}
