# The full image has the compiler that SQLite's binding may need.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
  && npm install --prefix /opt/meal-manager /tmp/shared-house-meal-manager-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/meal-manager /opt/meal-manager
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/meal-manager/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=4780 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4780
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["meal-manager"]
