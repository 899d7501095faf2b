"""An HTTP server that speaks the AI providers' protocols and keeps the development mail inbox."""
