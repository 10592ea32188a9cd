.phone {
  position: relative;
  flex: none;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.phone-screen {
  --inset-top: 24px;
  --inset-bottom: 0px;

  display: flex;
  flex-direction: column;
  height: 100%;
  user-select: none;

  * {
    scrollbar-width: none;
  }
}

@media (width >= 860px) {
  .phone {
    width: 410px;
    max-height: 864px;
    border: 10px solid #020617;
    border-radius: 48px;
    background: #020617;
    outline: 2px solid #475569;
    box-shadow: 0 6px 16px #0f172a40;

    &::after {
      content: '';
      position: absolute;
      top: 10px;
      left: calc(50% - 7px);
      width: 14px;
      height: 14px;
      border-radius: 50%;
      background: #020617;
    }
    &[data-pose='lifted'] {
      transform: translateY(-6px) rotate(-3deg);
      box-shadow: 24px 40px 60px #0f172a60;
    }
    &[data-pose='carried'] {
      transform: translateX(-28px);
      box-shadow: 12px 24px 40px #0f172a50;
    }
    &[data-torch='true'] {
      box-shadow: 0 0 60px 16px #fde68a;
    }
  }

  .phone-screen {
    --inset-top: 32px;
    --inset-bottom: 12px;
  }
}

@media (width >= 860px) and (prefers-reduced-motion: no-preference) {
  .phone {
    transition: transform 0.5s;

    &[data-pose='carried'] {
      transition-duration: 1.5s;
    }
    &[data-pose='knocked'] {
      animation: knock 0.35s 3;
    }
    &[data-pose='riding'] {
      animation: knock 0.9s infinite;
    }
  }
}

@keyframes knock {
  15% {
    translate: 0 -3px;
  }
  30% {
    translate: 0 0;
  }
}
