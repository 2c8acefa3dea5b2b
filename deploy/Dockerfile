# Built from the repository root. Targets: `server` (API, worker, migrations) and `web` (Caddy).
FROM python:3.11-slim AS server
WORKDIR /srv
COPY server/requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt
COPY server/pyproject.toml source/
COPY server/tilia source/tilia
RUN pip install --no-cache-dir --no-deps ./source \
  && rm -r source \
  && useradd --system --uid 10001 tilia \
  && install -d -o tilia /srv/media
USER tilia
ENV MEDIA_DIRECTORY=/srv/media PYTHONUNBUFFERED=1
ENTRYPOINT ["tilia"]

FROM node:22-slim AS admin
WORKDIR /build
COPY package.json package-lock.json ./
COPY admin/package.json admin/
COPY mobile/package.json mobile/
COPY dev/preview/package.json dev/preview/
RUN npm ci --workspace admin
COPY admin admin
RUN npm run build --workspace admin

FROM caddy:2-alpine AS web
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=admin /build/admin/dist /srv/admin
