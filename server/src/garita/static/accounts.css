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
