# See docs/self-hosting.md. Both ports listen on loopback only: put an HTTPS proxy in front.
name: ski

services:
  api:
    build:
      context: ..
      dockerfile: docker/api.Dockerfile
    environment:
      DATABASE_URL: postgres://ski@database/ski
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-0}
    ports:
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped

  database:
    image: postgis/postgis:15-3.3
    # By default PostgreSQL logs a failed statement's row, which can hold a track or a comment.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: ski
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    ports:
      - 127.0.0.1:5433:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the image keeps closed until its first-run set-up is done.
      test: pg_isready -h 127.0.0.1 -U ski
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
