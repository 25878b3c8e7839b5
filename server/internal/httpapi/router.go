package httpapi

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"wardline/server/internal/account"
	"wardline/server/internal/alert"
	"wardline/server/internal/directory"
	"wardline/server/internal/hospital"
	"wardline/server/internal/notification"
	"wardline/server/internal/project"
	"wardline/server/internal/session"
	"wardline/server/internal/team"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"
)

// requestTimeout is below the app's 10-second timeout and far below its 60-second alert overlap.
const requestTimeout = 5 * time.Second

// Handlers implements the operations of openapi.yaml: each one converts its input, calls a service and converts the result.
type Handlers struct {
	DB        *gorm.DB
	Accounts  *account.Service
	Sessions  *session.Service
	Teams     *team.Service
	Projects  *project.Service
	Directory *directory.Service
	Hospitals *hospital.Service
	Alerts    *alert.Service
	Pusher    *notification.Pusher
}

type RouterOptions struct {
	Handlers          *Handlers
	Socket            http.Handler
	Logger            *slog.Logger
	RequestSeconds    *prometheus.HistogramVec
	TrustedProxies    []*net.IPNet
	RequestsPerMinute int
}

func NewRouter(options RouterOptions) http.Handler {
	router := echo.New()
	router.Binder = jsonBinder{}
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.HTTPErrorHandler = writeError
	router.Use(
		observeRequests(options.Logger, options.RequestSeconds),
		middleware.RecoverWithConfig(middleware.RecoverConfig{
			DisableStackAll:     true,
			DisableErrorHandler: true,
			LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
				return fmt.Errorf("panic: %w\n%s", err, stack)
			},
		}),
		setSecurityHeaders,
		prepareContext,
		options.Handlers.identifyActor,
		limitRequestRate(options.RequestsPerMinute),
		requireActor,
	)
	router.GET("/ws", echo.WrapHandler(options.Socket))

	strictHandler := NewStrictHandler(options.Handlers, []StrictMiddlewareFunc{validateRequest})
	RegisterHandlersWithOptions(router, strictHandler, RegisterHandlersOptions{
		OperationMiddlewares: map[string][]echo.MiddlewareFunc{"getDirectory": {negotiateGzip}},
	})
	return router
}

// newIPExtractor trusts X-Forwarded-For only from the given proxies, because any client can send that header.
func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
