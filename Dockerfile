# This image has never been built. .ci/run verifies the same steps without a container.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build && apps/server/scripts/create-release /release

FROM node:24-slim
COPY --from=build /release /opt/career-vault
WORKDIR /opt/career-vault/apps/server
USER node
ENV HOST=0.0.0.0
EXPOSE 3000
CMD ["node", "dist/main.js"]
