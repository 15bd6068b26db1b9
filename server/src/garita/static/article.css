/* An article on the share page and in the console's preview. */

.article-cover {
  display: block;
  width: 100%;
  aspect-ratio: 2;
  margin-bottom: 20px;
  border-radius: 20px;
  object-fit: cover;
}
.article .overline {
  margin: 0 0 8px;
  color: var(--positive);
}
.article h1 {
  font-size: 28px;
  line-height: 32px;
  letter-spacing: -0.7px;
}
.article .caption {
  margin-top: 0;
}
.article > .button {
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  border-radius: 18px;
}
.article blockquote {
  margin: 16px 0;
  padding-left: 14px;
  border-left: 3px solid var(--outline-variant);
}
.article-premium {
  margin-left: 8px;
  color: var(--premium);
}
.article .article-store-hint {
  margin-top: 12px;
  text-align: center;
}
.article .article-disclaimer {
  margin-top: 28px;
}
