/* The legal and account pages. */

.form {
  max-width: 420px;
}
.form .button {
  min-height: 52px;
  border-radius: 18px;
}
.form > a {
  justify-self: center;
  padding: 10px 0;
}
.prose ul {
  padding-left: 22px;
}
.prose li + li {
  margin-top: 6px;
}

.account-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.account-links a {
  padding: 12px 0;
  color: var(--text-tertiary);
  font-size: 13px;
}
