package httpapi

import (
	"context"
	"strings"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
)

// publicRoutes need no token. Every other route does, so a new route is denied by default.
var publicRoutes = map[string]bool{
	"GET /healthz":                      true,
	"HEAD /healthz":                     true,
	"GET /readyz":                       true,
	"GET /directory":                    true,
	"GET /ws":                           true, // A socket authenticates with its first message.
	"POST /auth/register":               true,
	"POST /auth/login":                  true,
	"POST /auth/password-reset":         true,
	"POST /auth/password-reset/confirm": true,
}

// feedRoute is the only route that accepts a hospital's API key.
const feedRoute = "POST /hospitals/:id/beds"

type actorKey struct{}

func needsToken(c echo.Context) bool { return isRouted(c) && !publicRoutes[getRoute(c)] }

// identifyActor leaves the refusal of an invalid token to requireActor, so that the rate limit between them counts it.
func (h *Handlers) identifyActor(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if !needsToken(c) {
			return next(c)
		}
		token := getBearerToken(c)
		authenticateToken := h.Sessions.Authenticate
		if getRoute(c) == feedRoute && strings.HasPrefix(token, hospital.APIKeyPrefix) {
			authenticateToken = h.Hospitals.AuthenticateAPIKey
		}
		ctx := c.Request().Context()
		actor, err := authenticateToken(ctx, token)
		if model.HasCode(err, model.CodeUnauthenticated) {
			return next(c)
		}
		if err != nil {
			return err
		}
		c.SetRequest(c.Request().WithContext(context.WithValue(ctx, actorKey{}, actor)))
		return next(c)
	}
}

func requireActor(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if needsToken(c) && getActor(c.Request().Context()).UserID == uuid.Nil {
			return model.NewError(model.CodeUnauthenticated, "the bearer token is missing, invalid, expired or revoked")
		}
		return next(c)
	}
}

func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getActor returns the zero Actor on a public route.
func getActor(ctx context.Context) model.Actor {
	actor, _ := ctx.Value(actorKey{}).(model.Actor)
	return actor
}
