.notification-banner {
  position: absolute;
  inset: 12px 12px auto;
  display: flex;
  align-items: flex-start;
  border-radius: 20px;
  background: #33363d;
  box-shadow: 0 6px 24px #0005;
}

.notification-banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.notification-banner .content {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
  text-align: left;
}

.notification-banner small {
  color: #c9ccd2;
}

.notification-banner strong {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}
