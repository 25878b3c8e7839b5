package main

import (
	"net/http"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fake"
	"wardline/server/test/fixture"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// newBrowserRouter adds the CORS headers that the app's browser preview needs. Production sends none.
func newBrowserRouter(api http.Handler) *echo.Echo {
	router := echo.New()
	router.Use(middleware.CORSWithConfig(middleware.CORSConfig{ExposeHeaders: []string{"Date", "ETag", "Retry-After"}, MaxAge: 600}))
	router.Any("/*", echo.WrapHandler(api))
	return router
}

// addControlRoutes lets an end-to-end test act as the operator and read what the fakes recorded.
func addControlRoutes(router *echo.Echo, services *httpapi.Handlers, gateway *fake.PushGateway, mailer *consoleMailer) {
	router.GET("/dev/pushes", func(c echo.Context) error { return c.JSON(http.StatusOK, gateway.ListDeliveries()) })
	router.GET("/dev/mails", func(c echo.Context) error { return c.JSON(http.StatusOK, mailer.listMails()) })
	router.POST("/dev/hospitals", func(c echo.Context) error {
		var spec fixture.Hospital
		if err := c.Bind(&spec); err != nil {
			return err
		}
		row, err := fixture.SeedHospital(services.DB, spec, model.ReadSystemClock())
		if err != nil {
			return echo.NewHTTPError(http.StatusBadRequest, err.Error())
		}
		claimCode, err := services.Teams.CreateClaimCode(c.Request().Context(), row.SourceID)
		if err != nil {
			return echo.NewHTTPError(http.StatusBadRequest, err.Error())
		}
		return c.JSON(http.StatusCreated, echo.Map{"id": row.ID, "name": row.Name, "claimCode": claimCode})
	})
}
