package harness

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"wardline/server"
)

// LoadContract returns the parsed openapi.yaml.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPI)
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return fmt.Errorf("%s %s is not in openapi.yaml: %w", request.Method, request.URL.Path, err)
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(strings.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
