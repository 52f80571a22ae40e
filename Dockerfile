# The server only. PostgreSQL runs elsewhere; see docs/operations.md.
FROM node:22-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build && npm ci --omit=dev --workspace server

FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production MEDIA_DIRECTORY=/media/uploads
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/server server
RUN mkdir -p /media/uploads && chown node /media/uploads
USER node
VOLUME /media/uploads
EXPOSE 3000
CMD ["node", "server/dist/main.js"]
