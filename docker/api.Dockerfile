# Built from the repository root: docker build -f docker/api.Dockerfile .
FROM oven/bun:1.4.5-slim
WORKDIR /srv

# A frozen lockfile needs the manifest of every workspace, though only the API's are installed.
COPY package.json bun.lock bunfig.toml tsconfig.base.json ./
COPY packages packages
RUN bun install --frozen-lockfile --production --ignore-scripts --filter @ski/api

USER bun
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["bun", "-e", "process.exit((await fetch(`http://127.0.0.1:${process.env.PORT}/api/health`)).ok ? 0 : 1)"]
CMD ["bun", "packages/api/src/cli/serve.ts"]
