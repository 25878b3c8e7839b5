package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/time/rate"
)

var securityHeaders = map[string]string{
	"Cache-Control":                "no-store",
	"Content-Security-Policy":      "default-src 'none'; frame-ancestors 'none'",
	"Cross-Origin-Resource-Policy": "same-origin",
	"Referrer-Policy":              "no-referrer",
	"Strict-Transport-Security":    "max-age=31536000; includeSubDomains",
	"X-Content-Type-Options":       "nosniff",
	"X-Frame-Options":              "DENY",
}

func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		for name, value := range securityHeaders {
			c.Response().Header().Set(name, value)
		}
		return next(c)
	}
}

// getRoute returns the method and route template, such as "GET /projects/:id".
func getRoute(c echo.Context) string { return c.Request().Method + " " + c.Path() }

// statusClientClosedRequest is nginx's status for a request that its client cancelled. It is logged and never sent.
const statusClientClosedRequest = 499

// observeRequests logs the route template and never the URL, whose query holds coordinates.
func observeRequests(logger *slog.Logger, requestSeconds *prometheus.HistogramVec) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startTime, connectionContext := time.Now(), c.Request().Context()
			err := next(c)
			if err != nil {
				c.Error(err)
			}
			duration, status, route := time.Since(startTime), c.Response().Status, getRoute(c)
			if !isRouted(c) {
				route = "unknown" // A client chooses this method and path, so they must not become metric labels.
			}
			if status == http.StatusServiceUnavailable && connectionContext.Err() != nil {
				status = statusClientClosedRequest
			}
			requestSeconds.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

			ctx := c.Request().Context()
			attributes := []any{"route", route, "status", status, "durationMs", duration.Seconds() * 1000}
			if actor := getActor(ctx); actor.UserID != uuid.Nil {
				attributes = append(attributes, "userId", actor.UserID.String())
			}
			if status >= http.StatusInternalServerError {
				logger.ErrorContext(ctx, "request failed", append(attributes, "error", err)...)
			} else {
				logger.InfoContext(ctx, "request", attributes...)
			}
			return nil
		}
	}
}

// isRouted reports whether the router found an operation for both the path and the method.
func isRouted(c echo.Context) bool {
	return c.Path() != "" && c.Get(echo.ContextKeyHeaderAllow) == nil
}

type clientAddressKey struct{}

// prepareContext gives the request's context its timeout and the client's address.
func prepareContext(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		ctx, cancel := context.WithTimeout(c.Request().Context(), requestTimeout)
		defer cancel()
		c.SetRequest(c.Request().WithContext(context.WithValue(ctx, clientAddressKey{}, c.RealIP())))
		return next(c)
	}
}

// getClientAddress returns the address that rate limits count against. For IPv6 it is the /64 that one client controls.
func getClientAddress(ctx context.Context) string {
	text, _ := ctx.Value(clientAddressKey{}).(string)
	if address, err := netip.ParseAddr(text); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return text
}

// limitRequestRate limits each user, each feed and each anonymous address on this instance.
// Health checks and sockets are exempt, because every phone behind a hospital's address uses them anonymously.
func limitRequestRate(requestsPerMinute int) echo.MiddlewareFunc {
	refillInterval := time.Minute / time.Duration(requestsPerMinute)
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Skipper: func(c echo.Context) bool { return c.Path() == "/healthz" || c.Path() == "/ws" },
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate: rate.Every(refillInterval), Burst: requestsPerMinute,
		}),
		IdentifierExtractor: func(c echo.Context) (string, error) {
			ctx := c.Request().Context()
			switch actor := getActor(ctx); {
			case actor.IsFeed:
				return actor.HospitalID.String(), nil
			case actor.UserID != uuid.Nil:
				return actor.UserID.String(), nil
			default:
				return getClientAddress(ctx), nil
			}
		},
		DenyHandler: func(echo.Context, string, error) error {
			refusal := model.NewError(model.CodeRateLimited, "more than %d requests per minute", requestsPerMinute)
			refusal.RetryAfter = refillInterval
			return refusal
		},
	})
}
