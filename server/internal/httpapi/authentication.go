package httpapi

import (
	"context"
	"strings"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"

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

func (h *Handlers) authenticate(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		route := getRoute(c)
		if publicRoutes[route] || !isRouted(c) {
			return next(c)
		}
		token := getBearerToken(c)
		authenticateToken := h.Sessions.Authenticate
		if route == feedRoute && strings.HasPrefix(token, hospital.APIKeyPrefix) {
			authenticateToken = h.Hospitals.AuthenticateAPIKey
		}
		ctx := c.Request().Context()
		actor, err := authenticateToken(ctx, token)
		if err != nil {
			return err
		}
		c.SetRequest(c.Request().WithContext(context.WithValue(ctx, actorKey{}, actor)))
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
