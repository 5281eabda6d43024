# The server on PostgreSQL, for an HTTPS proxy on this machine: docs/hosting.md.
services:
  server:
    build: .
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 4780
      DATABASE_URL: postgres://meals@database/meals
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # The proxy's requests arrive from Docker's own private network.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    ports:
      - 127.0.0.1:${PORT:-4780}:4780
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: meals
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, meals]
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
