"""The job handlers that generate images, videos and songs."""
